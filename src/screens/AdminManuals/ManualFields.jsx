import Card from '../../components/Card.jsx';
import DraftNotice from '../../components/DraftNotice.jsx';
import FieldRow from '../../components/FieldRow.jsx';
import FormField from '../../components/FormField.jsx';
import PatternTester from './PatternTester.jsx';

const ManualFields = ({ form }) => (
  <>
    <DraftNotice form={form} />
    <Card>
      <FormField
        control={form.control}
        name="title"
        label="Title"
        isRequired
        autoCapitalize="words"
      />
      <FieldRow>
        <FormField
          control={form.control}
          name="manufacturer"
          label="Manufacturer"
          isRequired
          hint="A unit matches only with this exact name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormField
          control={form.control}
          name="modelPatterns"
          label="Model patterns"
          isRequired
          hint="Separate with commas. * stands for any characters, ? for one."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <PatternTester control={form.control} />
    </Card>
  </>
);

export default ManualFields;
