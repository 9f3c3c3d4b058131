export default function registerScannables({ control, scannableSources }) {
  // The preview's camera reads this from another origin.
  control.get('/scannables', async (_request, response) => {
    const groups = await Promise.all(scannableSources.map((listScannables) => listScannables()));
    response.set('Access-Control-Allow-Origin', '*').json({ items: groups.flat() });
  });
}
