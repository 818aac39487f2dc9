import { create } from 'zustand';
import type { Invitation } from '@dustline/core/text/invitation';

/** The join link that the rider opened and has yet to answer. */
export const useInvitationStore = create<{ pending?: Invitation }>(() => ({}));
