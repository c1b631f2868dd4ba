export default async function registerPhotoRoutes() {}
