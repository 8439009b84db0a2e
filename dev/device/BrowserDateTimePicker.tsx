import { useState, type CSSProperties, type FormEvent } from 'react';
import { Modal } from 'react-native';

import type { DateTimePickerProps } from '../../src/platform/pickers/dateTimePicker';

const buttonStyle: CSSProperties = {
  minHeight: 44,
  padding: '0 16px',
  border: 0,
  background: 'none',
  font: '600 16px system-ui',
  cursor: 'pointer',
};

const styles = {
  backdrop: { display: 'grid', placeItems: 'center', height: '100%', background: '#0008' },
  dialog: {
    display: 'grid',
    gap: 16,
    width: 248,
    padding: '24px 20px 12px',
    borderRadius: 24,
    background: 'Canvas',
    color: 'CanvasText',
    font: '700 18px system-ui',
  },
  input: { padding: 12, border: '1px solid GrayText', borderRadius: 14, font: '18px system-ui' },
  actions: { display: 'flex', justifyContent: 'flex-end' },
} satisfies Record<string, CSSProperties>;

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, confirmLabel, cancelLabel, colorScheme, onConfirm, onCancel } = props;
  const [value, setValue] = useState(props.value);

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    onConfirm(value);
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div style={{ ...styles.backdrop, colorScheme }}>
        <form style={styles.dialog} onSubmit={handleSubmit}>
          {title}
          <input
            required
            type={mode}
            aria-label={title}
            data-testid="date-time-picker-input"
            style={styles.input}
            value={value}
            onChange={(event) => setValue(event.target.value)}
          />
          <div style={styles.actions}>
            <button type="button" style={buttonStyle} onClick={onCancel}>
              {cancelLabel}
            </button>
            <button type="submit" style={buttonStyle}>
              {confirmLabel}
            </button>
          </div>
        </form>
      </div>
    </Modal>
  );
}
