export interface ThrottleRule {
    maxCount: number;
    windowMinutes: number;
}

/**
 * A whole hunting camp can share one network address, and an attempt counts while it is in
 * flight, so the rules per address leave room for hundreds of people at once.
 */
export const THROTTLE_RULES = {
    loginByEmailAndAddress: { maxCount: 10, windowMinutes: 15 },
    loginByEmail: { maxCount: 100, windowMinutes: 60 },
    loginByAddress: { maxCount: 1000, windowMinutes: 60 },
    registrationByAddress: { maxCount: 2000, windowMinutes: 60 },
    duplicateRegistrationByAddress: { maxCount: 500, windowMinutes: 60 },
    recoveryMailByEmail: { maxCount: 5, windowMinutes: 60 },
    recoveryMailByAddress: { maxCount: 500, windowMinutes: 60 },
    recoveryCodeByEmailAndAddress: { maxCount: 10, windowMinutes: 15 },
    recoveryCodeByAddress: { maxCount: 500, windowMinutes: 60 },
    joinByUser: { maxCount: 10, windowMinutes: 15 },
    joinByAddress: { maxCount: 500, windowMinutes: 60 },
    // The window is short, because a phone's later writes wait behind a throttled upload.
    photoUploadByUser: { maxCount: 600, windowMinutes: 5 },
} satisfies Record<string, ThrottleRule>;

export type ThrottleName = keyof typeof THROTTLE_RULES;
