import type {FastifyRequest} from 'fastify';
import {MEDIA_PASS, issueMediaPass} from '../../models/api/media';
import {DAY, SECOND} from '../../models/time';
import {authenticate} from '../accounts/sessions';
import type {Context} from '../context';
import {bearerToken, type Router} from '../http/router';

const PERIOD = 30 * DAY;
const COOKIE = new RegExp(`(?:^|; *)${MEDIA_PASS}=([^;]+)`);

/**
 * Images and players cannot renew a bearer token, and in a browser cannot send
 * one. A pass lasts longer, reads nothing but media, and ends with its session.
 */
export function serveMediaPass(context: Context, router: Router) {
  router.account(issueMediaPass, async ({sessionId, reply, request}) => {
    // The same all through a period, so that caches keyed on it stay warm.
    const lifetime = 2 * PERIOD - (context.now() % PERIOD) - SECOND / 2;
    const pass = await context.tokens.sign(MEDIA_PASS, {sessionId}, lifetime);
    const attributes = [
      `Max-Age=${Math.floor(lifetime / SECOND)}`,
      'Path=/api/media/',
      'HttpOnly',
      'SameSite=Strict',
      ...(request.protocol === 'https' ? ['Secure'] : []),
    ];
    reply.header(
      'set-cookie',
      [`${MEDIA_PASS}=${pass}`, ...attributes].join('; '),
    );
    return {pass};
  });
}

export function authenticateViewer(
  context: Context,
  request: FastifyRequest,
  access: 'account' | 'diver',
) {
  const {[MEDIA_PASS]: header, cookie = ''} = request.headers;
  const bearer = bearerToken(request);
  return bearer
    ? authenticate(context, bearer, access)
    : authenticate(
        context,
        header ?? COOKIE.exec(cookie)?.[1],
        access,
        MEDIA_PASS,
      );
}
