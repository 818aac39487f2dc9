import type { ServerContext } from '../config/context';

export async function loadRegionPlaces(_context: ServerContext): Promise<void> {} // SLOT
