// The database as a file in the browser's private file system, reached from a blank page of the app's origin.

// expo-sqlite keeps each file behind a header of this size, which starts with the file's name.
const HEADER_BYTES = 4096;
const PIECE_BYTES = 8_000_000;

/** Closes the app in this page, so that its files can be opened. */
async function leaveApp(page) {
  await page.goto('/metadata.json');
  await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    window.storedFiles = await Array.fromAsync(folder.values());
  });
}

/** Everything in the app's files, as one text. */
async function readStoredText(page) {
  await leaveApp(page);
  return page.evaluate(async () => {
    const texts = await Promise.all(
      window.storedFiles.map(async (handle) => (await handle.getFile()).text()),
    );
    return texts.join('');
  });
}

/** Replaces the database of an app that has run once with a file of these `bytes`. */
async function replaceDatabase(page, bytes) {
  await leaveApp(page);
  // One message to the page cannot hold a large file.
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    await page.evaluate(
      (base64) => void (window.pieces ??= []).push(Uint8Array.fromBase64(base64)),
      Buffer.from(bytes.subarray(start, start + PIECE_BYTES)).toString('base64'),
    );
  }
  await page.evaluate(async (headerBytes) => {
    // The app's worker holds the files for a moment after its page has gone.
    const openForWriting = (handle, tries = 100) =>
      handle.createWritable({ keepExistingData: true }).catch(async (error) => {
        if (tries === 0) throw error;
        await new Promise((resolve) => setTimeout(resolve, 100));
        return openForWriting(handle, tries - 1);
      });

    for (const handle of window.storedFiles) {
      const file = await openForWriting(handle);
      const [name] = (await (await handle.getFile()).slice(0, 512).text()).split('\0');
      await file.truncate(headerBytes);
      if (name.endsWith('planner.db')) {
        await file.write({ type: 'write', position: headerBytes, data: new Blob(window.pieces) });
      }
      await file.close();
    }
  }, HEADER_BYTES);
}

module.exports = { readStoredText, replaceDatabase };
