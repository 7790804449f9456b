export const documentStorage = {
  getDirectoryName: jest.fn(),
  listNames: jest.fn(),
  createDocument: jest.fn(),
  getDocumentName: jest.fn(),
  deleteDocument: jest.fn(),
  getSize: jest.fn(),
  readRange: jest.fn(),
  copyContent: jest.fn(),
};

export const pdfPageRenderer = {
  getPageSize: jest.fn(),
  renderPage: jest.fn(),
};
