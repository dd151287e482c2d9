import TextField from './TextField';

export default function NoteField(props) {
  return <TextField multiline textAlignVertical="top" inputClassName="h-32 py-4" {...props} />;
}
