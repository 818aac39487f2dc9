import type { ReactElement } from 'react';
import type { Sign } from '@dustline/core/navigation/course';
import type { Caution } from '@dustline/core/schemas/guide';
import type { ColorName } from '../../config/theme';
import { Icon, type IconName } from '../kit/Icon';
import { landmarkIcon } from '../route/landmarkIcon';
import { TurnArrow } from './TurnArrow';

const CAUTION_ICONS: Record<Caution['kind'], IconName> = {
  gate: 'lock-open',
  ford: 'water',
  ferry: 'boat',
  toll: 'cash',
  permit: 'document-text',
  seasonal: 'calendar',
  closed: 'ban',
};

function iconOf(sign: Exclude<Sign, { kind: 'turn' }>): IconName {
  switch (sign.kind) {
    case 'steep':
      return sign.gradePct > 0 ? 'trending-up' : 'trending-down';
    case 'caution':
      return CAUTION_ICONS[sign.caution];
    case 'surface':
      return 'trail-sign';
    case 'fuel':
      return 'fuel';
    case 'hazard':
      return 'warning';
    case 'landmark':
      return landmarkIcon(sign.landmark);
    case 'waypoint':
      return 'location';
  }
}

interface SignSymbolProps {
  sign: Sign;
  size: number;
  color: ColorName;
}

export function SignSymbol({ sign, ...look }: SignSymbolProps): ReactElement {
  return sign.kind === 'turn' ? (
    <TurnArrow {...sign} {...look} />
  ) : (
    <Icon name={iconOf(sign)} {...look} />
  );
}
