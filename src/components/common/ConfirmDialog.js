import Button from './Button';
import ButtonRow from './ButtonRow';
import Dialog from './Dialog';

export default function ConfirmDialog({ title, confirmLabel, onConfirm, onCancel, children }) {
    return (
        <Dialog title={title} onDismiss={onCancel}>
            {children}
            <ButtonRow>
                <Button quiet label="Cancel" onPress={onCancel} />
                <Button label={confirmLabel} onPress={onConfirm} />
            </ButtonRow>
        </Dialog>
    );
}
