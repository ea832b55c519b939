export { RoomEditorScreen as default } from '@/components/feature/rooms/RoomEditorScreen';
