import type { OfficeShiftDetail } from '@dental-shifts/domain/shifts/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { Button } from '../../ui/button';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { Sheet } from '../../ui/sheet';
import { useDisclosure } from '../../ui/use-disclosure';
import { useNotesForm } from './use-notes-form';

function NotesSheet({ shift, onClose }: { shift: OfficeShiftDetail; onClose: () => void }): ReactNode {
  const form = useNotesForm({ shiftId: shift.id, notes: shift.posting.notes }, onClose);
  return (
    <Sheet title="Edit notes" onClose={onClose} footer={<SubmitButton form={form} label="Save notes" />}>
      <TextField
        form={form}
        name="notes"
        label="Notes"
        hint="Once a shift is booked, only its notes can change."
        multiline
      />
    </Sheet>
  );
}

export function EditShiftButton({ shift }: { shift: OfficeShiftDetail }): ReactNode {
  const navigation = useAppNavigation();
  const notesSheet = useDisclosure();
  return (
    <>
      {shift.status === 'open' && (
        <Button
          variant="link"
          isCompact
          label="Edit shift"
          onPress={() => navigation.navigate('EditShift', { shiftId: shift.id })}
        />
      )}
      {shift.status === 'filled' && <Button variant="link" isCompact label="Edit notes" onPress={notesSheet.open} />}
      {notesSheet.isOpen && <NotesSheet shift={shift} onClose={notesSheet.close} />}
    </>
  );
}
