/** Removing an installed system. */
import Toast from "react-native-toast-message";
import { formatError } from "../../i18n/valueFormats.js";
import { removeSystem } from "../../services/systemRemoval.service.js";
import { useAppContext } from "../useAppContext.js";
import { useLocale } from "../useLocale.js";

/** Returns `removeSystem(systemId)`, which shows a failure to the rider. */
export function useSystemRemoval() {
  const context = useAppContext();
  const { t } = useLocale();
  return (systemId) =>
    removeSystem(context, systemId).catch((error) =>
      Toast.show({ type: "error", text1: formatError(t, error) }),
    );
}
