import type { authApi } from '@dustline/core/api/auth';
import { changeProfile, readProfile } from '../services/profile.service';
import { endSession } from '../services/session.service';
import { CODE_LIFETIME_MS, mailSignInCode, redeemSignInCode } from '../services/signIn.service';
import type { Controllers } from './controller';

export const authController: Controllers<typeof authApi> = {
  async requestCode(context, { body }) {
    await mailSignInCode(context, body.email);
    return { expiresInS: CODE_LIFETIME_MS / 1000 };
  },
  verifyCode: (context, { body }) => redeemSignInCode(context, body.email, body.code),
  async signOut(context, session) {
    await endSession(context, session);
    return null;
  },
  me: (context, { userId }) => readProfile(context, userId),
  updateMe: (context, { userId, body }) => changeProfile(context, userId, body),
};
