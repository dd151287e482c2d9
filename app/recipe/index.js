import CatalogueList from '../../src/components/common/catalogue/CatalogueList';
import recipeCatalogue from '../../src/components/menu/recipeCatalogue';

export default function RecipesRoute() {
  return <CatalogueList catalogue={recipeCatalogue} />;
}
