let isSuppressed = false;

/** Keeps notifications from covering the screen or opening another. Returns the function that ends this. */
export function suppressNotifications(): () => void {
  isSuppressed = true;
  return () => {
    isSuppressed = false;
  };
}

export function areNotificationsSuppressed(): boolean {
  return isSuppressed;
}
