import Button from './Button';
import ButtonRow from './ButtonRow';
import Dialog from './Dialog';

export default function ConfirmDialog({ title, confirmLabel, onConfirm, onCancel, ...props }) {
    const buttons = (
        <ButtonRow>
            <Button quiet label="Cancel" onPress={onCancel} />
            <Button label={confirmLabel} onPress={onConfirm} />
        </ButtonRow>
    );
    return <Dialog title={title} buttons={buttons} onDismiss={onCancel} {...props} />;
}
