import type { Purpose } from '../../src/domain/records/document';
import { addUser } from '../accounts/users';
import { loadDocument } from '../documents/loadDocument';
import { Client, PASSWORD } from './Client';
import { startTestServer, type TestServerOptions } from './organisations';
import { tinyPdf } from './tinyPdf';

export const emailOf = (name: string) => `${name}@example.com`;

export const FOLDER = {
  name: 'Urgent',
  icon: 'fire',
  colour: '#DC2626',
  position: 1,
};

/** A server with one desk and two other managers, everybody signed in. */
export async function openOffice(options?: TestServerOptions) {
  const server = await startTestServer(options);
  async function join(name: string, manager?: string) {
    const email = emailOf(name);
    const role = manager ? 'assistant' : 'manager';
    const account = { email, name, manager, password: PASSWORD };
    const { id } = await addUser(server.org, { ...account, role });
    return Object.assign(await Client.signIn(server.url, email), { id, email });
  }
  let count = 0;
  const manager = await join('manager');
  return {
    ...server,
    manager,
    assistant: await join('assistant', manager.email),
    executor: await join('executor'),
    stranger: await join('stranger'),
    async load(purpose: Purpose = 'approve', to = manager.email) {
      const number = String(++count);
      const pdf = tinyPdf(`Letter ${number}`);
      const particulars = { number, title: 'Secret plan', sender: 'Legal' };
      const document = await loadDocument(server.org, pdf, {
        ...particulars,
        purpose,
        manager: to,
      });
      return { ...document, pdf };
    },
  };
}

export type Office = Awaited<ReturnType<typeof openOffice>>;
