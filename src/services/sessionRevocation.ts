import { revokeSession } from '@/api/auth';
import { waitUntilOnline } from '@/api/network';
import type { Device } from '@/device';

/** Stores `token` until the server has revoked it, so that the revocation survives a restart. */
export async function queueRevocation(device: Device, token: string): Promise<void> {
  await device.writeSignedOutTokens([...(await device.readSignedOutTokens()), token]);
  void sendQueuedRevocations(device);
}

/** Revokes the signed-out tokens once the device is online. Never rejects. */
export async function sendQueuedRevocations(device: Device): Promise<void> {
  try {
    for (const token of await device.readSignedOutTokens()) {
      await waitUntilOnline();
      await revokeSession(token);
      const storedTokens = await device.readSignedOutTokens();
      await device.writeSignedOutTokens(storedTokens.filter((stored) => stored !== token));
    }
  } catch {
    // The remaining tokens stay stored for the next launch or sign-in.
  }
}
