export const chargingProfile = {
  title: 'Charging Profile',
  names: {
    max: 'Max',
    balanced: 'Balanced',
    conservative: 'Conservative',
    custom: 'Custom',
  },
  descriptions: {
    max: 'The most runtime, for trips and outages',
    balanced: 'For everyday use',
    conservative: 'The longest battery life',
    custom: 'Set your own limits',
  },
  range: '{{floor}}–{{ceiling}} %',
  inUse: 'In use',
  ceiling: 'Charge ceiling',
  floor: 'Discharge floor',
  usable: '{{energy}} usable. Outputs stop at {{floor}}.',
  spanTooSmall: 'Keep the ceiling at least {{span}} above the floor.',
  unsaved: 'The station keeps its current profile.',
  saved: 'Charging profile saved',
  stopOutputsTitle: 'Outputs will stop',
  stopOutputsMessage:
    'The battery is at {{charge}}, and this profile stops the outputs at {{floor}}. Everything plugged in loses power as soon as you save.',
  stopOutputsConfirm: 'Save and stop outputs',
} as const;
