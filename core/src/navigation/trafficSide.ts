import { driveSide } from '@rapideditor/country-coder';
import type { LatLon } from '../geo/point';

export const keepsLeft = ({ lat, lon }: LatLon): boolean => driveSide([lon, lat]) === 'left';
