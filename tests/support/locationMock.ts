const undetermined = { status: 'undetermined', granted: false, canAskAgain: true };

export const getForegroundPermissionsAsync = jest.fn(async () => undetermined);
