import Page from './Page';
import Panel from './Panel';
import QueryResult from './QueryResult';

/** Renders the page `children(record)`, and a page named `title` until `query` has the record. */
export default function RecordPage({ query, title, parent, children }) {
  if (query.data) {
    return (
      <div className="stack">
        <QueryResult query={query}>{children}</QueryResult>
      </div>
    );
  }

  return (
    <Page title={title} parent={parent}>
      <Panel>
        <QueryResult query={query} />
      </Panel>
    </Page>
  );
}
