/** A modal question with Cancel and one confirming button. It is open while mounted. */
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from "react-native";
import { useLocale } from "../hooks/useLocale.js";
import { COLORS } from "../theme/colors.js";
import { SPACING } from "../theme/layout.js";
import { AppText } from "./AppText.js";
import { Button } from "./Button.js";
import { Card } from "./Card.js";
import { WrapRow } from "./WrapRow.js";

/** `children` are form fields. `Alert.prompt` exists only on iOS, so text input needs this dialog. */
export function Dialog({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useLocale();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onCancel()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Card onAccessibilityEscape={() => onCancel()}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {message ? <AppText color={COLORS.textSecondary}>{message}</AppText> : null}
            {children}
            <WrapRow gap={SPACING.sm}>
              <Button
                variant="outlined"
                label={t("common.cancel")}
                onPress={() => onCancel()}
                style={styles.button}
              />
              <Button
                variant={isDestructive ? "danger" : "primary"}
                label={confirmLabel}
                onPress={() => onConfirm()}
                style={styles.button}
              />
            </WrapRow>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.backdrop },
  content: { flexGrow: 1, justifyContent: "center", padding: SPACING.xl },
  button: { flexGrow: 1 },
});
