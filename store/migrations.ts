import { createMigrate, type PersistedState } from 'redux-persist';

export const PERSISTED_STATE_VERSION = 2;

type StoredState = PersistedState & { sellDraft?: object };

/** Each key is the version that its function migrates to. */
export const migratePersistedState = createMigrate({
  2: (state: StoredState | undefined) =>
    state?.sellDraft ? { ...state, sellDraft: { ...state.sellDraft, ownerId: null } } : state,
});
