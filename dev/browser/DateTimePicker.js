/** The DateTimePicker view as a dialog with an HTML input. Its value is wall-clock time in `timezone`. */
import { DateTime } from "luxon";
import { useState } from "react";
import { Button, Modal, StyleSheet, View } from "react-native";

const INPUT_STYLE = { font: "20px system-ui, sans-serif", padding: 12 };

export function DateTimePicker({ mode, valueAt, timezone, labels, onConfirm, onCancel }) {
  const initialDateTime = DateTime.fromMillis(valueAt, { zone: timezone });
  const initialFields = { date: initialDateTime.toISODate(), time: initialDateTime.toISOTime().slice(0, 5) };
  const [editedFields, setEditedFields] = useState({});
  const fields = { ...initialFields, ...editedFields };
  const dateTime = DateTime.fromISO(`${fields.date}T${fields.time}`, { zone: timezone });

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <input
            type={mode}
            aria-label={mode}
            value={fields[mode]}
            onChange={(event) => setEditedFields({ [mode]: event.target.value })}
            style={INPUT_STYLE}
          />
          <View style={styles.buttons}>
            <Button title={labels.cancel} color="gray" onPress={onCancel} />
            <Button
              title={labels.confirm}
              testID="confirm-date-time"
              disabled={!dateTime.isValid}
              onPress={() => onConfirm(dateTime.toMillis())}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: "#0006" },
  dialog: { width: 280, gap: 16, padding: 20, borderRadius: 16, backgroundColor: "white" },
  buttons: { flexDirection: "row", justifyContent: "flex-end", gap: 12 },
});
