import { BRAND_SHAPES } from '@dustline/core/brand';
import { colors } from './theme';

export const BRAND_MARK = {
  ...BRAND_SHAPES,
  palette: {
    ground: colors.ink,
    peaks: colors.handle,
    trail: colors.highlight,
    rider: colors.live,
  },
} as const;

export const SAFETY_NOTE =
  'Dustline assists navigation. It does not replace your judgement, your preparation, legal compliance or the emergency services.';
