export const TEST_PASSWORD = 'ride-the-wake';

export const TEST_HANDLES = { rider: 'rider', subscriber: 'subscriber' } as const;
