import { expect } from '@playwright/test';

import { TOOLS } from '../../../src/home/tools';

// The accessible name of a tile on Home continues with its description.
const TOOL_TITLES = Object.values(TOOLS).map((tool) => tool.title);

/** Uses the app as a person would, through roles and labels. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  /** A string `name` must match exactly. */
  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl(
      'button',
      TOOL_TITLES.includes(name) ? new RegExp(`^${name} `) : name,
    );
  }

  getField(name) {
    return this.getControl('textbox', name);
  }

  /** Screens below the current one stay mounted, so only visible text counts. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getNewNames() {
    return this.getByTestId('new-name');
  }

  async tapButtons(...names) {
    for (const name of names) await this.getButton(name).click();
  }

  async selectOption(name) {
    await this.getControl('radio', name).click();
  }

  async pickFiles(files, buttonName = 'Browse files') {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButtons(buttonName);
    await (await fileChooser).setFiles(files);
  }

  async openTool(toolName, files) {
    await this.tapButtons(toolName);
    await this.pickFiles(files);
  }

  async openRuleBuilder(files) {
    await this.openTool('Batch Rename', files);
    await this.tapButtons('Next');
  }

  async openPreview(files) {
    await this.openRuleBuilder(files);
    await this.tapButtons('Preview all');
  }

  /** Presses `locator` and moves it, without releasing. */
  async startDrag(locator, deltaX, deltaY) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await this.page.mouse.down();
    // A press starts only after React Native's 50 ms press delay.
    await this.page.evaluate(
      () => new Promise((resolve) => setTimeout(resolve, 150)),
    );
    await this.page.mouse.move(
      x + width / 2 + deltaX,
      y + height / 2 + deltaY,
      { steps: 20 },
    );
  }

  async dragElement(locator, deltaX, deltaY) {
    await this.startDrag(locator, deltaX, deltaY);
    await this.page.mouse.up();
  }

  async dragRow(sourceLabel, targetLabel) {
    const [source, target] = [sourceLabel, targetLabel].map((label) =>
      this.getButton(`Reorder ${label}`),
    );
    await source.hover();
    const distance =
      (await target.boundingBox()).y - (await source.boundingBox()).y;
    await this.dragElement(source, 0, distance + Math.sign(distance) * 12);
  }

  async expectResult(headline) {
    await expect(this.getText(new RegExp(`^${headline}$`))).toBeVisible();
  }

  /** Each file gets the content "existing". */
  async seedOutputDirectory(names) {
    await this.page.evaluate(async (fileNames) => {
      const directory = await window.openOutputDirectory();
      for (const name of fileNames) {
        const stream = await (
          await directory.getFileHandle(name, { create: true })
        ).createWritable();
        await stream.write('existing');
        await stream.close();
      }
    }, names);
  }

  /** Resolves to the bytes of each file, by name in sorted order. */
  async readFiles(listFiles) {
    const fileList = await this.page.evaluateHandle(listFiles);
    const entries = await fileList.evaluate((files) =>
      Promise.all(
        files.map(async (file) => [
          file.name,
          new Uint8Array(await file.arrayBuffer()),
        ]),
      ),
    );
    entries.sort(([first], [second]) => (first < second ? -1 : 1));
    return Object.fromEntries(
      entries.map(([name, bytes]) => [name, Buffer.from(bytes)]),
    );
  }

  readOutputFiles() {
    return this.readFiles(async () =>
      Array.fromAsync((await window.openOutputDirectory()).values(), (handle) =>
        handle.getFile(),
      ),
    );
  }

  readSharedFiles() {
    return this.readFiles(() => window.shareCalls.at(-1) ?? []);
  }

  readClipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  async pasteText(text) {
    await this.page.evaluate(
      (content) => navigator.clipboard.writeText(content),
      text,
    );
    await this.tapButtons('Paste');
  }

  /** The next write of `name` waits for `resumeWrite`. */
  async suspendWrite(name) {
    await this.page.evaluate((fileName) => {
      const { prototype } = FileSystemFileHandle;
      const { createWritable } = prototype;
      window.suspendedWrite = Promise.withResolvers();
      prototype.createWritable = async function createSuspendedWritable() {
        if (this.name === fileName) {
          prototype.createWritable = createWritable;
          const errorMessage = await window.suspendedWrite.promise;
          if (errorMessage) throw new Error(errorMessage);
        }
        return createWritable.call(this);
      };
    }, name);
  }

  /** With `errorMessage`, the suspended write fails. */
  async resumeWrite(errorMessage) {
    await this.page.evaluate(
      (message) => window.suspendedWrite.resolve(message),
      errorMessage,
    );
  }

  async listOutputNames() {
    return Object.keys(await this.readOutputFiles());
  }

  /** Counts the files below the app's `cache` or `documents` directory. */
  countAppFiles(rootName) {
    return this.page.evaluate(async (name) => {
      async function countFiles(handle) {
        if (handle.kind === 'file') return 1;
        const counts = await Array.fromAsync(handle.values(), countFiles);
        return counts.reduce((total, count) => total + count, 0);
      }
      const root = await navigator.storage.getDirectory();
      return root.getDirectoryHandle(name).then(countFiles, () => 0);
    }, rootName);
  }
}
