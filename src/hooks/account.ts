import { changePassword } from 'src/networking/account';

import { useSession } from './services';

export function useChangePassword(): (
  passwords: Parameters<typeof changePassword>[1],
) => Promise<void> {
  const { client } = useSession();
  return passwords => changePassword(client, passwords);
}
