import { Buffer } from 'node:buffer';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { resolutionFiles } from '../../src/domain/slip/resolutionFiles';
import { verified } from '../blobs/verified';
import type { ExportSource } from '../documents/exportSource';
import { detachedSignature } from './detachedSignature';

const ORIGINAL = 'document.pdf';
const DECISION = 'decision.json';
const SIGNATURE = 'signature.p7s';
const AUTHORITY = 'ca.pem';

interface Part {
  name: string;
  bytes: Uint8Array | string;
}

function decisionPart({ document, decision, contacts }: ExportSource): Part {
  const { id, number, title, sender, purpose, sha256, receivedAt } = document;
  const closer = document.doneBy && contacts.get(document.doneBy);
  const record = {
    format: 1,
    document: { id, number, title, sender, purpose, sha256, receivedAt },
    outcome: document.outcome ?? null,
    by: closer ? closer.name : null,
    at: document.doneAt ?? null,
    decision: decision ?? null,
  };
  return { name: DECISION, bytes: `${JSON.stringify(record, null, 2)}\n` };
}

function signatureParts(source: ExportSource): Part[] {
  const { decision, certificatePem, caPem } = source;
  if (!decision?.signature) {
    return [];
  }
  if (!certificatePem) {
    throw new Error(`Certificate ${decision.certSerial} is not on record`);
  }
  const signature = Buffer.from(decision.signature, 'base64');
  return [
    { name: SIGNATURE, bytes: detachedSignature(signature, certificatePem) },
    { name: AUTHORITY, bytes: caPem },
  ];
}

const resolutionParts = ({
  document,
  resolutions,
  contacts,
  read,
}: ExportSource) =>
  resolutionFiles({
    document,
    resolutions,
    nameOf: id => contacts.get(id)?.name,
    readMedia: async key => buffer(await read(key)),
  });

/** Only an earlier export of the same document may be replaced, so that two are never mixed. */
async function refuseToMix(outDir: string, id: string, names: string[]) {
  const earlier = await readFile(join(outDir, DECISION), 'utf8')
    .then(text => JSON.parse(text).document.id)
    .catch(() => undefined);
  const taken = names.find(name => existsSync(join(outDir, name)));
  if (taken && earlier !== id) {
    throw new Error(
      `${join(outDir, taken)} already exists: export to another folder`,
    );
  }
}

async function copyOriginal(source: ExportSource, path: string) {
  const partial = `${path}.partial`;
  try {
    await pipeline(
      verified(source, source.document.sha256),
      createWriteStream(partial, { mode: 0o600 }),
    );
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}

/** Writes a document and all that closed it into a folder, and resolves to the files' paths. */
export async function exportDocument(
  source: ExportSource,
  outDir: string,
): Promise<string[]> {
  const parts = [
    decisionPart(source),
    ...signatureParts(source),
    ...(await resolutionParts(source)),
  ];
  const names = [ORIGINAL, ...parts.map(({ name }) => name)];
  await refuseToMix(outDir, source.document.id, [...names, SIGNATURE]);
  await mkdir(outDir, { recursive: true, mode: 0o700 });
  await copyOriginal(source, join(outDir, ORIGINAL));
  for (const { name, bytes } of parts) {
    await writeFile(join(outDir, name), bytes, { mode: 0o600 });
  }
  return names.map(name => join(outDir, name));
}
