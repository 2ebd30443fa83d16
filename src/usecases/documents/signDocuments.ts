import type { Doc } from '../../domain/records/document';
import type { Signer } from '../session/openSigner';
import type { Workspace } from '../Workspace';
import { sortOut, type BatchReport } from './batch';
import { checkFile } from './checkFile';
import { decisionIntent } from './decideDocument';

export const signingObjection = ({ purpose }: Doc) =>
  purpose === 'sign' ? undefined : 'notForSignature';

/**
 * Signs each file as it is on the device, with no network, and refuses one that does not match
 * its hash. The PIN has confirmed it, so nothing is held and there is nothing to undo.
 */
export async function signDocuments(
  workspace: Workspace,
  picked: readonly Doc[],
  { certificate, start }: Signer,
  onProgress?: (signed: number) => void,
): Promise<BatchReport> {
  const { taken, leftOut } = sortOut(workspace, picked, signingObjection);
  const signatures = new Map<string, string>();
  for (const [index, document] of taken.entries()) {
    onProgress?.(index);
    const signing = start();
    const { fault } = await checkFile(workspace, document, signing.update);
    if (fault) {
      leftOut.push({ document, reason: fault });
    } else {
      signatures.set(document.id, await signing.finish());
    }
  }

  // Large files take a while, in which another device may have closed some of them.
  const signed = taken.filter(({ id }) => signatures.has(id));
  const still = sortOut(workspace, signed, signingObjection);
  if (still.taken.length > 0) {
    await workspace.outbox.submit(
      still.taken.map(document =>
        decisionIntent(document, 'sign', {
          signature: signatures.get(document.id),
          certSerial: certificate.serial,
          certificate: certificate.pem,
        }),
      ),
    );
  }
  return {
    itemIds: [],
    done: still.taken,
    leftOut: [...leftOut, ...still.leftOut],
  };
}
