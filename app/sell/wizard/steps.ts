export const WIZARD_STEPS = ['vin', 'details', 'history', 'photos', 'review'] as const;

export type WizardStepName = (typeof WIZARD_STEPS)[number];
