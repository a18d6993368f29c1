import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DamageType, OfferKind } from '@/api/generated/endpoints';
import type { LocalFile } from '@/device/files';

import { EMPTY_VEHICLE_VALUES, type VehicleValues } from './vehicleValues';

/** The wizard's fields, as typed. */
export type SellDraftValues = VehicleValues & {
  kind: OfferKind;
  known_damage: DamageType[];
  damage_notes: string;
  has_lien: boolean | null;
  lienholder_name: string;
  lien_payoff_cents: string;
  zip: string;
};

/** `slotIndex` is the photo's position in the guided grid. `key` is set once the photo has uploaded. */
export type DraftPhoto = { id: string; slotIndex: number; file: LocalFile; key?: string };

type VinSuggestions = Pick<SellDraftValues, 'year' | 'make'>;

export type SellDraft = {
  /** The id of the user who last signed in. It is null for a guest's draft. */
  ownerId: string | null;
  stepIndex: number;
  values: SellDraftValues;
  photos: DraftPhoto[];
  suggestions: VinSuggestions;
};

const initialState: SellDraft = {
  ownerId: null,
  stepIndex: 0,
  values: {
    ...EMPTY_VEHICLE_VALUES,
    kind: 'sell',
    known_damage: [],
    damage_notes: '',
    has_lien: null,
    lienholder_name: '',
    lien_payoff_cents: '',
    zip: '',
  },
  photos: [],
  suggestions: { year: '', make: '' },
};

export const sellDraftSlice = createSlice({
  name: 'sellDraft',
  initialState,
  reducers: {
    draftValuesChanged(state, { payload: values }: PayloadAction<Partial<SellDraftValues>>) {
      Object.assign(state.values, values);
    },
    draftStepChanged(state, { payload: stepIndex }: PayloadAction<number>) {
      state.stepIndex = stepIndex;
    },
    /** A suggestion replaces an earlier suggestion, but never what the user typed. */
    draftVinDecoded(state, { payload: suggestions }: PayloadAction<VinSuggestions>) {
      for (const field of ['year', 'make'] as const) {
        if (['', state.suggestions[field]].includes(state.values[field])) state.values[field] = suggestions[field];
      }
      state.suggestions = suggestions;
    },
    draftPhotosAdded(state, { payload: photos }: PayloadAction<DraftPhoto[]>) {
      state.photos = [...state.photos, ...photos].sort((first, second) => first.slotIndex - second.slotIndex);
    },
    draftPhotoUploaded(state, { payload: { id, key } }: PayloadAction<{ id: string; key: string }>) {
      const photo = state.photos.find((each) => each.id === id);
      if (photo) photo.key = key;
    },
    draftPhotoRemoved(state, { payload: id }: PayloadAction<string>) {
      state.photos = state.photos.filter((photo) => photo.id !== id);
    },
    draftOwnerChanged(state, { payload: ownerId }: PayloadAction<string | null>) {
      state.ownerId = ownerId;
    },
    draftCleared: ({ ownerId }) => ({ ...initialState, ownerId }),
  },
  selectors: {
    selectSellDraft: (state) => state,
    selectHasSellDraft: (state) => state.values.vin.trim() !== '' || state.photos.length > 0,
  },
});

export const {
  draftValuesChanged,
  draftStepChanged,
  draftVinDecoded,
  draftPhotosAdded,
  draftPhotoUploaded,
  draftPhotoRemoved,
  draftOwnerChanged,
  draftCleared,
} = sellDraftSlice.actions;
export const { selectSellDraft, selectHasSellDraft } = sellDraftSlice.selectors;
