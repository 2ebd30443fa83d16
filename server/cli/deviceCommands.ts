import type { Command } from 'commander';
import { listDevices, revokeDevice } from '../accounts/devices';
import { perform } from './command';
import { localTime, table } from './output';

export function addDeviceCommands(program: Command): void {
  const devices = program
    .command('device')
    .description('manage the devices that have signed in');

  perform(devices.command('list').description('list devices'), async org =>
    table(
      await listDevices(org),
      {
        ID: device => device.id,
        NAME: device => device.name,
        'E-MAIL': device => device.email,
        'LAST SEEN': device => localTime(device.lastSeenAt),
        STATUS: device => device.status,
      },
      'No device has signed in yet.',
    ),
  );

  perform(
    devices
      .command('revoke')
      .description("end a device's tokens; it wipes itself at its next contact")
      .argument('<id>', 'from "device list"'),
    async (org, _options, id) => ({
      json: await revokeDevice(org, id),
      text: `Revoked ${id}`,
    }),
  );
}
