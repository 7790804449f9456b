/** Runs in the page. Replaces the two system dialogs that Playwright cannot drive. */
export function installHostStubs() {
  window.openOutputDirectory = async () => {
    const root = await navigator.storage.getDirectory();
    return root.getDirectoryHandle('Lisbon', { create: true });
  };
  window.showDirectoryPicker = window.openOutputDirectory;

  window.shareCalls = [];
  navigator.canShare = () => true;
  navigator.share = async ({ files }) => {
    window.shareCalls.push(files);
  };
}
