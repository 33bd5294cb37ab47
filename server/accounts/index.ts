import {getServerInfo} from '../../models/api/accounts';
import type {Feature} from '../context';
import {serveConfirmation} from './confirmation';
import {serveDeletion} from './deletion';
import {servePasswordReset} from './passwordReset';
import {serveProfile} from './profile';
import {endIdleSessions} from './sessions';
import {serveSignIn} from './signIn';

export const accountsFeature: Feature = {
  serve(context, router) {
    router.anyone(getServerInfo, async () => ({
      product: 'dive-log-social' as const,
      operatorContact: context.config.OPERATOR_CONTACT ?? null,
    }));
    serveSignIn(context, router);
    serveConfirmation(context, router);
    servePasswordReset(context, router);
    serveProfile(context, router);
    serveDeletion(context, router);
  },
  jobs: [endIdleSessions],
};
