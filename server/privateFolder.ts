import { chmod, mkdir, readdir } from 'node:fs/promises';

const OURS = /^(blobs|scratch|demo|execdocs\.sqlite.*|lost\+found)$/;

/**
 * Closes the data folder to other users. One that holds other things too, such as /var/lib given
 * by mistake, is left as it is: everything that the server makes in it is private by itself.
 */
export async function makePrivateFolder(path: string): Promise<void> {
  await mkdir(path, { recursive: true }).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'EEXIST'
        ? new Error(`${path} is not a folder`)
        : error;
    },
  );
  if ((await readdir(path)).every(name => OURS.test(name))) {
    await chmod(path, 0o700);
  }
}
