const StorageCard = () => null;

export default StorageCard;
