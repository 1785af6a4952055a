export const exportFile = { defaultName: 'Events' } as const;
