import type {ComponentProps, CSSProperties, ReactNode} from 'react';
import {SYSTEM_PANEL} from './systemLook';

type SystemDialogProps = {
  title: string;
  children: ReactNode;
  onSubmit: (form: FormData) => void;
  onCancel: () => void;
};

const showModal = (dialog: HTMLDialogElement | null): void => dialog?.showModal();

export const SystemDialog = ({
  title,
  children,
  onSubmit,
  onCancel,
}: SystemDialogProps): ReactNode => (
  <dialog ref={showModal} aria-label={title} onCancel={onCancel} style={styles.dialog}>
    <form
      style={styles.form}
      onSubmit={event => {
        event.preventDefault();
        onSubmit(new FormData(event.currentTarget));
      }}>
      <strong style={styles.title}>{title}</strong>
      {children}
      <div style={styles.actions}>
        <button type="button" onClick={onCancel} style={styles.button}>
          Cancel
        </button>
        <button style={{...styles.button, ...styles.confirm}}>OK</button>
      </div>
    </form>
  </dialog>
);

type SystemFieldProps = {label: string} & ComponentProps<'input'>;

export const SystemField = ({label, ...input}: SystemFieldProps): ReactNode => (
  <label style={styles.field}>
    {label}
    <input {...input} style={styles.input} />
  </label>
);

const styles = {
  dialog: {...SYSTEM_PANEL, width: 300, padding: 20},
  form: {display: 'flex', flexDirection: 'column', gap: 14},
  title: {fontSize: 17},
  field: {display: 'flex', flexDirection: 'column', gap: 4},
  input: {
    height: 42,
    padding: '0 10px',
    border: '1px solid #8e8e93',
    borderRadius: 10,
    font: 'inherit',
  },
  actions: {display: 'flex', gap: 8},
  button: {
    flex: 1,
    height: 44,
    border: 0,
    borderRadius: 22,
    background: '#78788029',
    font: 'inherit',
    cursor: 'pointer',
  },
  confirm: {background: '#0a66d6', color: '#fff'},
} satisfies Record<string, CSSProperties>;
