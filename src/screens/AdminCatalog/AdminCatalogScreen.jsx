import ResourceState from '../../components/ResourceState.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Notice from '../../components/Notice.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollColumn from '../../components/ScrollColumn.jsx';
import TabHeading from '../../components/TabHeading.jsx';
import { useServerResource } from '../../hooks/useServerResource.js';
import ImportForm from './ImportForm.jsx';
import ImportProgress from './ImportProgress.jsx';
import ImportSummary from './ImportSummary.jsx';
import SupplierCard from './SupplierCard.jsx';
import { useCatalogImport } from './useCatalogImport.js';

const AdminCatalogScreen = () => {
  const suppliers = useServerResource('/catalog/suppliers');
  const catalogImport = useCatalogImport();
  const { preview, summary, error, progress, chooseFile } = catalogImport;
  const importAction = {
    label: 'Import price list',
    icon: 'file-upload-outline',
    onPress: chooseFile,
  };

  const renderSuppliers = ({ items }) =>
    items.length === 0 ? (
      <EmptyState
        icon="package-variant-closed"
        title="No price lists yet"
        hint="Import a supplier's CSV or Excel price list, and technicians see price and stock for the parts they identify."
        action={importAction}
      />
    ) : (
      <>
        <TabHeading
          title="Suppliers"
          count={items.length}
          actions={[importAction]}
        />
        {items.map(supplier => (
          <SupplierCard key={supplier.name} supplier={supplier} />
        ))}
      </>
    );

  return (
    <Screen title="Admin – Parts catalog">
      {preview ? (
        <ImportForm {...catalogImport} />
      ) : (
        <ScrollColumn>
          <ImportProgress
            progress={progress}
            processingLabel="Reading the file…"
          />
          {error && (
            <Notice
              tone="danger"
              title="The file was not read"
              message={error.message}
            />
          )}
          {summary && <ImportSummary summary={summary} verb="imported" />}
          <ResourceState resource={suppliers}>{renderSuppliers}</ResourceState>
        </ScrollColumn>
      )}
    </Screen>
  );
};

export default AdminCatalogScreen;
