/** Android's own date or time dialog, open while this component is mounted. The dialog uses the system's language. */
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

export function AndroidDateTimePicker({ mode, valueAt, timezone, labels, onConfirm, onCancel }) {
  const confirmValue = useEffectEvent((at) => onConfirm(at));
  const cancelDialog = useEffectEvent(() => onCancel());
  // Only `mode` reopens the dialog. `valueAt` follows the clock, and reopening would discard the rider's selection.
  const getDialogOptions = useEffectEvent(() => ({
    value: new Date(valueAt),
    timeZoneName: timezone,
    is24Hour: false,
    positiveButton: { label: labels.confirm },
    negativeButton: { label: labels.cancel },
  }));

  useEffect(() => {
    let isOpen = true;

    function finishDialog(reportResult) {
      if (isOpen) {
        isOpen = false;
        reportResult();
      }
    }

    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      onValueChange: (event, date) => finishDialog(() => confirmValue(date.getTime())),
      onDismiss: () => finishDialog(() => cancelDialog()),
      onError: () => finishDialog(() => cancelDialog()),
    });
    return () => finishDialog(() => DateTimePickerAndroid.dismiss(mode));
  }, [mode]);

  return null;
}
