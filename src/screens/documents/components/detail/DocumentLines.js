import {Card, Deferred} from '~components';
import {LineRow} from '../LineRow';
import {LinesSection} from '../LinesSection';
import {TotalRows} from '../TotalRows';

/** The lines and their tax breakdown. `children` are further rows under the total. */
export const DocumentLines = ({document, children}) => {
  const isTaxed = document.taxTreatment !== 'none';
  const renderLine = (line, index) => (
    <LineRow
      key={index}
      line={line}
      index={index}
      isTaxed={isTaxed}
      currency={document.currency}
    />
  );

  return (
    <LinesSection lines={document.lines} renderLine={renderLine}>
      <Deferred isEnabled={document.lines.length > 1}>
        <Card>
          <TotalRows totals={document} />
          {children}
        </Card>
      </Deferred>
    </LinesSection>
  );
};
