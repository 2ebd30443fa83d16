import { Buffer } from 'node:buffer';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { toUtf8 } from '../../src/services/utf8';
import { readTemplateUse } from '../../src/usecases/templates/noteTemplateUse';
import { handset, type KeychainItem } from '../phone/fakes/handset';
import { PIN, TestPhone } from '../phone/TestPhone';
import { found } from '../support/searching';

const FIXTURES = join(__dirname, '../fixtures');

interface Stored {
  /** Documents in Archive, where there is more than one. The older ones lie on the archive's pages. */
  archived?: number;
  files: Record<string, string>;
  folders: string[];
  keychain: Record<string, KeychainItem>;
}

test.each(readdirSync(FIXTURES))(
  'a phone that release %s filled opens whole, offline',
  async release => {
    const phone = new TestPhone();
    const stored: Stored = JSON.parse(
      readFileSync(join(FIXTURES, release, `${Platform.OS}.json`), 'utf8'),
    );
    handset.files = new Map(
      Object.entries(stored.files).map(([path, data]) => [
        path,
        Buffer.from(data, 'base64'),
      ]),
    );
    handset.folders = new Set(stored.folders);
    handset.keychain = new Map(Object.entries(stored.keychain));
    phone.setOnline(false);
    await phone.start();
    await phone.enter(PIN);

    const { records, files, sync } = phone.workspace;
    await records.openArchive();
    expect(
      records
        .all('folder')
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['Archive', 'Inbox', 'Urgent']);
    expect(records.archiveCount().all).toBe(stored.archived ?? 1);
    expect(records.all('decision')).toHaveLength(stored.archived ?? 1);
    expect(records.all('decision')).toContainEqual(
      expect.objectContaining({ kind: 'approved', comment: 'Agreed' }),
    );
    expect(sync.summary.current().pending).toBe(1);

    const [unsent] = records.all('resolution');
    const bytes = async (reading: Promise<Uint8Array | undefined>) => [
      ...((await reading) ?? []),
    ];
    expect(await bytes(files.readMedia(unsent!.audioKey!))).toEqual([
      ...toUtf8('sample audio'),
    ]);
    expect(
      await bytes(
        files.readDocument(records.get('document', unsent!.documentId)!),
      ),
    ).toEqual([...toUtf8('%PDF-1.7 rent is confidential')]);
    expect([await found(phone, 'clause'), await found(phone, 'учете')]).toEqual(
      [['N-1'], ['N-2']],
    );
    expect(readTemplateUse(phone.workspace).total).toEqual({ template: 1 });
  },
);
