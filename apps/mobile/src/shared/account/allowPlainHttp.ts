import { ValidationError } from '@logbook/core/validation';
import { reachesPlainHttp } from '@/platform/network';
import { confirm } from '@/ui/confirm';

let agreedTo: string | undefined;

/** A private address means another machine on each network, so the climber has to know the risk. */
export async function allowPlainHttp(server: string): Promise<void> {
  if (!reachesPlainHttp) {
    throw ValidationError.of('server', 'A browser can only reach another machine over https://');
  }
  if (server === agreedTo) return;
  const agreed = await confirm({
    title: 'This server isn’t encrypted',
    message: `Others on your Wi-Fi could read your logbook and use your sign-in. The app also tries ${server} on other networks, such as a gym’s, where a stranger may have that address. An https:// address avoids both.`,
    action: 'Use it unencrypted',
    danger: true,
  });
  if (!agreed) throw ValidationError.of('server', 'Nothing was sent. Enter an https:// address');
  agreedTo = server;
}
