/** The version of every stored value and of the backup file. A new version needs a migration. */
export const FORMAT_VERSION = 1;

export const STORAGE_KEY_PREFIX = 'stillpour:';
export const SETTINGS_KEY = `${STORAGE_KEY_PREFIX}settings`;
export const ACTIVE_BREW_KEY = `${STORAGE_KEY_PREFIX}activeBrew`;
export const ENTRY_KEY_PREFIX = `${STORAGE_KEY_PREFIX}entry:`;
