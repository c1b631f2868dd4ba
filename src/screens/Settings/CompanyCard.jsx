import { useState } from 'react';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import CompanyForm from '../../components/Company/CompanyForm.jsx';
import Letterhead from '../../components/Company/Letterhead.jsx';
import { useDraft } from '../../hooks/useDraftForm.js';
import { useSettings } from '../../hooks/useSettings.js';

const DRAFT_KEY = 'companyOverrides';

const CompanyCard = () => {
  const { company, companyDefaults, companyOverrides, saveCompanyOverrides } =
    useSettings();
  const [draft] = useDraft(DRAFT_KEY);
  const [isEditing, setIsEditing] = useState(draft !== null);
  const hasOverrides = Object.values(companyOverrides).some(Boolean);
  const closeForm = () => setIsEditing(false);
  return (
    <Card title="Company on your estimates">
      {isEditing ? (
        <>
          <AppText color="muted">
            Leave a field blank to use what your administrator set.
          </AppText>
          <CompanyForm
            draftKey={DRAFT_KEY}
            details={companyOverrides}
            fallbacks={companyDefaults}
            onSave={changes => saveCompanyOverrides(changes).then(closeForm)}
            onCancel={closeForm}
          />
        </>
      ) : (
        <>
          <Letterhead company={company} />
          <Button
            label={hasOverrides ? 'Edit my details' : 'Use my own details'}
            icon="pencil-outline"
            variant="secondary"
            onPress={() => setIsEditing(true)}
            style={tw`self-start`}
          />
        </>
      )}
    </Card>
  );
};

export default CompanyCard;
