import type {Account} from '../../models/account';
import type {KeyValueStore} from '../../models/platform';

const keyOf = (address: string, {email}: Account) =>
  `logbookOf/${address}/${email}`;

/**
 * The name of the account's stores on this device. It follows the e-mail
 * address, so that a diver whose account was lost with the server signs up
 * again and finds their dives.
 */
export const findLogbookName = async (
  device: KeyValueStore,
  address: string,
  account: Account,
) => (await device.getItem(keyOf(address, account))) ?? account.id;

export const rememberLogbookName = (
  device: KeyValueStore,
  address: string,
  account: Account,
  name: string,
) => device.setItem(keyOf(address, account), name);

export const forgetLogbookName = (
  device: KeyValueStore,
  address: string,
  account: Account,
) => device.removeItem(keyOf(address, account));
