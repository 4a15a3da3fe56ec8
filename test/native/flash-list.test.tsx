import { FlashList } from "@shopify/flash-list";
import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

const renderList = (data) => <FlashList data={data} renderItem={({ item }) => <Text>{item}</Text>} />;

function findLayoutHandler(element) {
    return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test("a layout event from a cell that the list has dropped is ignored", async () => {
    render(renderList(["first", "second", "third"]));
    const reportLayout = findLayoutHandler(await screen.findByText("third"));
    await act(async () => screen.rerender(renderList(["first"])));

    expect(() => reportLayout({ nativeEvent: { layout: { width: 100, height: 40 } } })).not.toThrow();
});
