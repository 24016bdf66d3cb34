export const DropZone: (props: { projectId: string }) => null = () => null;
