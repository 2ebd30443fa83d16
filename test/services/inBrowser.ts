import { createDeviceServices } from '../../src/services/createDeviceServices';
import { CONTRACT } from './contract';

/** Bundled with the `.web` services and run in a page: what each clause saw, and should have. */
export async function runContract(echoUrl: string) {
  const device = createDeviceServices();
  const seen: Record<string, unknown> = {};
  const expected: Record<string, unknown> = {};
  for (const [name, clause] of Object.entries(CONTRACT)) {
    await device.disk.erase();
    seen[name] = await clause.run(device, echoUrl);
    expected[name] = clause.expected;
  }
  return { seen, expected };
}
