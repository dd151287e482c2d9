import CatalogueList from '../../src/components/common/catalogue/CatalogueList';
import workoutCatalogue from '../../src/components/sport/workoutCatalogue';

export default function WorkoutsRoute() {
  return <CatalogueList catalogue={workoutCatalogue} />;
}
