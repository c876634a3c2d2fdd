import { createContext, useContext, useState } from 'react';

const ErrorKeyContext = createContext(null);
const SetErrorKeyContext = createContext(null);

/** Holds the error of a background operation, which can outlive the screen that started it. */
export function ErrorBannerProvider({ children }) {
  const [errorKey, setErrorKey] = useState(null);
  return (
    <SetErrorKeyContext value={setErrorKey}>
      <ErrorKeyContext value={errorKey}>{children}</ErrorKeyContext>
    </SetErrorKeyContext>
  );
}

/** Returns the current key under "errors" in the locale files, or null. */
export const useBannerError = () => useContext(ErrorKeyContext);
export const useSetBannerError = () => useContext(SetErrorKeyContext);
