import {
  Banner,
  Button,
  Card,
  Screen,
  ScreenHeader,
  ScrollScreen,
} from 'src/components/common';
import { TransferProgress } from 'src/components/screens/shared/TransferProgress';

import { FormatGuide } from './components/FormatGuide';
import { PreviewList } from './components/PreviewList';
import { usePriceListImport } from './usePriceListImport';

export function ProductImportScreen() {
  const { step, chooseFile, cancelCheck, confirmImport, isImporting } =
    usePriceListImport();
  const header = <ScreenHeader title="Import price list" variant="close" />;

  if (step.name === 'reviewing') {
    return (
      <Screen>
        {header}
        <PreviewList
          key={step.file.path}
          fileName={step.file.name}
          preview={step.preview}
          isImporting={isImporting}
          onConfirm={confirmImport}
          onChooseFile={chooseFile}
        />
      </Screen>
    );
  }
  if (step.name === 'checking') {
    return (
      <ScrollScreen
        header={header}
        footer={
          <Button label="Cancel" variant="secondary" onPress={cancelCheck} />
        }
      >
        <Card>
          <TransferProgress
            label={`Checking ${step.file.name}`}
            fraction={step.fraction}
          />
        </Card>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label="Choose file"
          icon="folder-outline"
          onPress={chooseFile}
        />
      }
    >
      {step.errorMessage ? (
        <Banner tone="danger" message={step.errorMessage} />
      ) : null}
      <FormatGuide />
    </ScrollScreen>
  );
}
