import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const screenLock = {
  /** Returns whether the phone has biometrics, a passcode or a pattern. */
  async isEnrolled() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },

  /** Shows the system prompt and returns whether the driver passed it. */
  async authenticate(promptMessage) {
    const { success } = await authenticateAsync({ promptMessage, cancelLabel: 'Cancelar' });
    return success;
  },
};
